import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ScreenName, ScreenTable, TabName } from './screens';

type PathParamName<Path> = Path extends `${infer Segment}/${infer Remainder}`
  ? PathParamName<Segment> | PathParamName<Remainder>
  : Path extends `:${infer Name}`
    ? Name
    : never;

type QueryParamName<Name extends ScreenName, Key extends 'query' | 'requiredQuery'> =
  ScreenTable[Name] extends Record<Key, readonly (infer ParamName extends string)[]>
    ? ParamName
    : never;

type RequiredParamName<Name extends ScreenName> =
  | PathParamName<ScreenTable[Name]['path']>
  | QueryParamName<Name, 'requiredQuery'>;

/** A screen receives its route params, which are strings from the URL, as props. */
export type ScreenProps<Name extends ScreenName> = Record<RequiredParamName<Name>, string> &
  Partial<Record<QueryParamName<Name, 'query'>, string>>;

type ParamList<Names extends ScreenName> = {
  [Name in Names]:
    | ScreenProps<Name>
    | ([RequiredParamName<Name>] extends [never] ? undefined : never);
};

export type RootParams = ParamList<Exclude<ScreenName, TabName>> & {
  Tabs: NavigatorScreenParams<ParamList<TabName>> | undefined;
};
