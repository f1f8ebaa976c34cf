declare namespace NodeJS {
  /** The variables that babel.config.js inlines at build time. */
  interface ProcessEnv {
    API_URL?: string;
    GOOGLE_MAPS_API_KEY?: string;
  }

  interface Process {
    env: ProcessEnv;
  }
}

// eslint-disable-next-line no-var -- Only `var` merges with the declaration in @types/node.
declare var process: NodeJS.Process;
