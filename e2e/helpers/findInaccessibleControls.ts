import type { Page } from '@playwright/test';

/** Returns the markup of each exposed control that lacks a role, a label or its state. */
export function findInaccessibleControls(page: Page) {
  return page.locator('#root :is([tabindex="0"], input, textarea)').evaluateAll((controls) => {
    const stateAttributes = {
      radio: 'aria-checked',
      checkbox: 'aria-checked',
      switch: 'aria-checked',
      tab: 'aria-selected',
    };
    return controls
      .filter((control) => !control.closest('[aria-hidden="true"]'))
      .filter((control) => {
        const hasRole = control.role || control.matches('input, textarea');
        const hasLabel = control.ariaLabel || /\w/.test(control.textContent);
        const hasState =
          !(control.role in stateAttributes) || control.hasAttribute(stateAttributes[control.role]);
        return !(hasRole && hasLabel && hasState);
      })
      .map((control) => control.outerHTML);
  });
}
