import { type } from 'arktype';
import { StartupError } from './StartupError.ts';

type VariableSchema<Variables> = ((data: unknown) => Variables | type.errors) & {
  props: readonly { key: string }[];
};

/** An HTTP URL to which paths are appended, parsed without its trailing slash. */
export const BaseUrl = type('string.url.http').pipe((url) => url.replace(/\/$/, ''));

/** Validates `environment` against `schema`. A variable with an empty value counts as unset. */
export function parseEnvironment<Variables>(
  schema: VariableSchema<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const variables = schema(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (variables instanceof type.errors) {
    throw new StartupError(
      `Invalid configuration:\n${variables.summary}\ndocs/deployment.md describes every variable.`,
    );
  }
  return variables;
}

/** Returns `undefined` if no variable of `schema` is set. An incomplete group throws. */
export function parseOptionalGroup<Variables>(
  schema: VariableSchema<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables | undefined {
  const hasAnyVariable = schema.props.some(({ key }) => environment[key]);
  return hasAnyVariable ? parseEnvironment(schema, environment) : undefined;
}
