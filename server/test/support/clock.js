/** Marks every session as used now, for a test that moves the clock past the idle timeout. */
export async function keepSessionsAlive(server) {
  await server.pool.query('UPDATE sessions SET last_used_at = $1', [server.clock.now()]);
}

/** Sets the clock to `time` on `date` in Seoul, the default time zone of a property. */
export async function setSeoulTime(server, date, time = '12:00') {
  server.clock.set(`${date}T${time}:00+09:00`);
  await keepSessionsAlive(server);
}
