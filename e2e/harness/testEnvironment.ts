/** What the global setup started, passed to the worker processes as an environment variable. */
export interface TestEnvironment {
  webUrl: string;
  apiUrl: string;
  databaseUrl: string;
  mailDirectory: string;
  mediaDirectory: string;
}

export function setTestEnvironment(environment: TestEnvironment): void {
  process.env.TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  return JSON.parse(process.env.TEST_ENVIRONMENT);
}
