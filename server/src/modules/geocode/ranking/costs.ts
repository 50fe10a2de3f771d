/** What each difference between a query and a place adds to a match's cost. The lowest total ranks first. */
export const COSTS = {
  unknownWord: 1,
  wrongStreetType: 0.8,
  /** Unknown words directly before the street, which may instead be part of another street's name. */
  unseparatedCompany: 0.8,
  wrongPostcode: 0.7,
  separatedCompany: 0.6,
  typo: 0.6,
  secondTypo: 0.25,
  partialName: 0.55,
  prefix: 0.35,
  /** Added to `prefix` when more words follow it. */
  innerPrefix: 0.35,
  /** Multiplied by the fraction of the name that is not typed. */
  prefixRemainder: 0.1,
  missingHouseNumber: 0.35,
  /** Approached as the nearest mapped house number gets further from the typed one. */
  houseNumberGap: 0.15,
  houseNumberPart: 0.05,
  nearbyArea: 0.3,
  incompleteArea: 0.35,
  omittedGenericWords: 0.08,
  extraGenericWord: 0.35,
  /** Multiplied by ln(1 + distance in km). */
  distance: 0.08,
  /** Multiplied by the place's importance. */
  importance: -0.6,
};
