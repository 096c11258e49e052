export interface ErrorReporter {
  /** Records an unexpected failure. It can be passed unbound, as in `promise.catch(reportError)`. */
  reportError: (error: unknown) => void;
}
