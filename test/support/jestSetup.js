const { execFileSync } = require("node:child_process");

/** Fills the cache once and in plain Node, where building is many times quicker than in Jest's sandbox. */
module.exports = () => {
  execFileSync(process.execPath, [require.resolve("tsx/cli"), `${__dirname}/buildData.ts`], { stdio: "inherit" });
  // Far from Singapore, to show that clock times do not follow the phone.
  process.env.TZ = "America/New_York";
};
