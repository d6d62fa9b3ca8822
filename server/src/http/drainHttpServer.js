const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops listening, and resolves when every request has finished or DRAIN_TIMEOUT_MS has passed. */
export async function drainHttpServer(httpServer) {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
