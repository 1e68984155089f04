export function CrashScreen(_props: { error: unknown; retry(): void }): null {
  return null;
}
