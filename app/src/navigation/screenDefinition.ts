import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconComponent } from '../ui/Icon';

/** A screen receives its route params, which are strings from the URL, as props. */
export type ScreenDefinition<Props> = Readonly<{
  path: string;
  component: ComponentType<Props>;
  /** A `user` screen shows sign-in and onboarding first, under its own URL. */
  access: 'public' | 'user';
  /** Hides the app's sidebar on a wide window, for a console or the scoreboard. */
  isFullWindow?: boolean;
}>;

export type TabDefinition<Props> = ScreenDefinition<Props> &
  Readonly<{ icon: IconComponent; labelKey: ParseKeys }>;

type ToProps<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

export type ScreenTable<ParamList> = {
  readonly [Name in keyof ParamList]: ScreenDefinition<ToProps<ParamList[Name]>>;
};
export type TabTable<ParamList> = {
  readonly [Name in keyof ParamList]: TabDefinition<ToProps<ParamList[Name]>>;
};
