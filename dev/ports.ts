export const DEVELOPMENT_BASE_PORT = 8090;
export const END_TO_END_BASE_PORT = 8190;

export type Ports = {
  preview: number;
  api: number;
  smtp: number;
  /** Serves the JavaScript bundle to a phone. */
  metro: number;
  /** Accepts connections once the end-to-end backend is seeded and its worker answers. */
  readiness: number;
};

/** Stacks whose base ports differ by 10 or more can run side by side. */
export function getPorts(basePort: number): Ports {
  return {
    preview: basePort,
    api: basePort + 1,
    smtp: basePort + 2,
    metro: basePort + 3,
    readiness: basePort + 4,
  };
}
