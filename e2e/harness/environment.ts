export interface Environment {
  appUrl: string;
  apiUrl: string;
  databaseUrl: string;
  mailDirectory: string;
}

/** Playwright's worker processes inherit the variables that the global setup sets. */
export function publishEnvironment(environment: Environment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getEnvironment(): Environment {
  return JSON.parse(process.env.E2E_ENVIRONMENT!);
}
