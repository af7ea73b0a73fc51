import { execFile } from "node:child_process";
import { createServer } from "node:http";
import { promisify } from "node:util";
import { PROJECT_ROOT } from "../../../tools/paths";
import { listen } from "../../server/listen";

it("refuses a busy port before it builds anything", async () => {
  const occupant = await listen(createServer(), 0);
  const { port } = new URL(occupant.url);
  const options = { cwd: PROJECT_ROOT, env: { ...process.env, PORT: port } };

  const run = promisify(execFile)(process.execPath, ["--import", "tsx", "dev/commands/dev.ts"], options);

  await expect(run.finally(occupant.close)).rejects.toMatchObject({
    code: 1,
    stdout: "",
    stderr: expect.stringContaining(`Port ${port} is in use`),
  });
});
