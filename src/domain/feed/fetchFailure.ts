export const FAILURE_MESSAGES = {
  noKey: "This version of Tiba has no LTA DataMall key.",
  refusedKey: "LTA DataMall refused Tiba’s access key.",
  quota: "LTA is limiting requests, so Tiba is asking less often.",
  timeout: "LTA is taking too long to answer.",
  unreachable: "Tiba can’t reach LTA.",
  badAnswer: "LTA isn’t answering properly.",
} as const;

export type FailureReason = keyof typeof FAILURE_MESSAGES;

/** Holds a reason and nothing more, since LTA's error bodies can echo the access key. */
export class FetchFailure extends Error {
  constructor(readonly reason: FailureReason) {
    super(FAILURE_MESSAGES[reason]);
    this.name = "FetchFailure";
  }
}

export function failureReason(error: unknown): FailureReason {
  return error instanceof FetchFailure ? error.reason : "badAnswer";
}
