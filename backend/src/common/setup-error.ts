/** A problem that the operator can mend. The command prints its message and no stack. */
export class SetupError extends Error {}
