// Starts every test file at the same instant, so that no result depends on the real date.
// The clock keeps running, because timeouts and TanStack Query measure time with it.
const START_INSTANT = '2027-01-11T12:00:00+09:00';

const getRealTime = Date.now;
const offsetMs = Date.parse(START_INSTANT) - getRealTime();

Date.now = () => getRealTime() + offsetMs;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, newTarget) =>
    Reflect.construct(RealDate, args.length === 0 ? [RealDate.now()] : args, newTarget),
});
