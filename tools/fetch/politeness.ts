import { SECOND } from "@/domain/time";

export type Wait = (milliseconds: number) => Promise<void>;

/** A failure that asking again later may cure. */
export class PassingFailure extends Error {}

const BACK_OFF = [2, 8, 30, 60].map((seconds) => seconds * SECOND);

/** Makes a request after a pause, and tries it again after ever longer ones while its failures are passing. */
export async function askPolitely<Answer>(wait: Wait, pause: number, request: () => Promise<Answer>): Promise<Answer> {
  await wait(pause);
  for (const backOff of BACK_OFF) {
    try {
      return await request();
    } catch (error) {
      if (!(error instanceof PassingFailure)) throw error;
      await wait(backOff);
    }
  }
  return request();
}
