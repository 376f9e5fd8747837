// Steps press controls by keyboard, so the tour fails on a control that needs a pointer.

import { expect, type Locator, type Page } from '@playwright/test';
import type { World } from '../../../backend/support/world';

export interface TourStop {
  name: string;
  /** The route, dialog or sheet that this stop covers, relative to frontend/. */
  file?: string;
  steps: Step[];
  /** Visible once the stop has loaded. */
  expectedText: Label;
}

export interface TourContext {
  page: Page;
  world: World;
  /** The topmost dialog, or the whole page if none is open. */
  activeLayer: Locator;
  /** Resolves a locale key in the tour's language. A RegExp, for users' own text, is kept as is. */
  getPattern(label: Label): RegExp;
}

export type Label = string | RegExp;
export type Step = (context: TourContext) => Promise<unknown>;
type Role = Parameters<Page['getByRole']>[0];

const getControl = ({ activeLayer, getPattern }: TourContext, role: Role, label: Label) =>
  activeLayer.getByRole(role, { name: getPattern(label), disabled: false }).first();

/** Presses Space on the first matching control, which must be in the tab order. */
export function pressControl(label: Label, role: Role = 'button'): Step {
  return (context) =>
    getControl(context, role, label)
      .and(context.page.locator('[tabindex="0"]:not([aria-busy="true"])'))
      .press('Space');
}

export const openTab = (name: string) => pressControl(`common.tabs.${name}`, 'tab');

export const goBack = pressControl('common.back');

export const closeOverlay: Step = async ({ page, activeLayer }) => {
  const name = await activeLayer.getAttribute('aria-label');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name, exact: true })).toBeHidden();
};

export function enterText(label: Label, text: string): Step {
  return (context) => getControl(context, 'textbox', label).fill(text);
}

export function enterSentCode(contact: string): Step {
  return (context) =>
    enterText('signIn.code', context.world.outbox.getLatestCode(contact))(context);
}

export function selectTime(label: Label, time: string): Step {
  return (context) => getControl(context, 'combobox', label).selectOption(time);
}

export const pickPlace = (fieldLabel: Label, placeName: string): Step[] => [
  pressControl(fieldLabel),
  enterText('places.searchLabel', placeName),
  pressControl(new RegExp(placeName)),
];

/** Loads the page again, which is slow. Only for screens that no control leads to. */
export function openLink(path: string): Step {
  return ({ page }) => page.goto(path);
}
