import {dropDatabase, generateTemporaryDatabaseUrl} from '../../dev/databaseAdmin';
import {readDevEnvironment} from '../../dev/environment';

/** The first test file that needs the sample region creates the template, and the returned teardown drops it. */
export default function provideSampleTemplateUrl(project) {
  const templateUrl = generateTemporaryDatabaseUrl(readDevEnvironment().DATABASE_URL);
  project.provide('sampleTemplateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
