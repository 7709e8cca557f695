/** The outcome of an operation whose failure is an expected case that the caller must handle. */
export type Result<Value, Failure = string> = { ok: true; value: Value } | { ok: false; error: Failure };
