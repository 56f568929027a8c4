export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4173);
export const DESKTOP_PORT = PREVIEW_PORT + 100;
