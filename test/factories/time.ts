/** A Tuesday, 08:00 in Central Europe. The clock of every test starts here. */
export const TEST_NOW = '2027-01-12T07:00:00.000Z';
