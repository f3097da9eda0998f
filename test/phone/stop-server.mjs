export default function stopServer() {
  return globalThis.testEnvironment.stop();
}
