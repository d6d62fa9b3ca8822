export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' }).click();
}
