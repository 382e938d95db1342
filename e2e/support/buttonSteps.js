/** Locates the button called exactly `name` in `scope`, which is a page or a locator. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const clickButton = (scope, name) => getButton(scope, name).click();

/** Clicks the last button called `name`: the one in a dialog, or on the top screen of the stack. */
export const clickLastButton = (scope, name) => getButton(scope, name).last().click();
