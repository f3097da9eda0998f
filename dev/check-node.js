// JavaScript, because the Node versions that it refuses cannot run TypeScript.
const MIN_MAJOR_VERSION = 24;

if (parseInt(process.versions.node) < MIN_MAJOR_VERSION) {
  console.error(
    `This is Node ${process.versions.node}: install Node ${MIN_MAJOR_VERSION}, put it first on PATH and run npm ci again.`,
  );
  process.exit(1);
}
