// Metro selects this profile for Hermes. Jest names no engine, and would get the slower ES5 one.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? TEST_OPTIONS : {}]],
});
