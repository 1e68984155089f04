const SLICE_MS = 12;

/**
 * Long work awaits the returned function between steps. It gives the screen a turn once a slice
 * of time has been used, and costs nothing before that.
 */
export function pacer(): () => Promise<void> {
  let began = performance.now();
  return async () => {
    if (performance.now() - began < SLICE_MS) return;
    await new Promise<void>((resume) => setTimeout(resume, 0));
    began = performance.now();
  };
}
