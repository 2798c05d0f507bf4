import type { Checked } from '@relevo/domain/fields/checked';
import type { Wording } from '@relevo/domain/wording';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type { FieldBinding, Focusable } from '@/components/form/field-binding';
import { ApiError } from '@/services/api-error';
import { useText } from './useText';

type Rules<Values> = { [Name in keyof Values]?: (input: Values[Name], all: Values) => Checked<unknown> };

/** Each field as its rule cleaned it, or as typed if it has no rule. */
type Clean<Values, Given> = {
  [Name in keyof Values]: Name extends keyof Given
    ? Given[Name] extends (...args: never[]) => infer Result
      ? Extract<Result, { ok: true; value: unknown }>['value']
      : never
    : Values[Name];
};

interface FormOptions<Values, Given> {
  /** In screen order: Next and the search for the first error follow it. */
  defaults: Values;
  rules: Given & Rules<Values>;
  onSubmit: (clean: Clean<Values, Given>) => Promise<unknown>;
}

export interface RuledForm<Values> {
  values: Values;
  /** Spread onto a field. */
  field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
  submit: () => void;
  submitting: boolean;
  changed: boolean;
  /** A failed submit that belongs to no field. */
  error: string | undefined;
}

type Problems = Record<string, Wording>;

function applyRules<Values extends object>(
  values: Values,
  rules: Rules<Values>,
): { clean: unknown; problems?: Problems } {
  const clean: Partial<Record<keyof Values, unknown>> = { ...values };
  const problems: Problems = {};
  for (const name of Object.keys(rules) as (keyof Values & string)[]) {
    const checked = rules[name]?.(values[name], values);
    if (checked?.ok) clean[name] = checked.value;
    else if (checked) problems[name] = checked.problem;
  }
  return Object.keys(problems).length > 0 ? { clean, problems } : { clean };
}

/** A form checked by the same field rules as the API. A field error from the server lands on its field. */
export function useRuledForm<Values extends object, Given extends Rules<Values>>({
  defaults,
  rules,
  onSubmit,
}: FormOptions<Values, Given>): RuledForm<Values> {
  const { locale, explain } = useText();
  const [initial] = useState(defaults as Record<string, unknown>);
  const [inputs] = useState(() => new Map<string, Focusable | null>());
  const [failure, setFailure] = useState<{ error: unknown; sent: Record<string, unknown> }>();
  const names = Object.keys(initial);

  function focusFirst(problems: object = {}): void {
    inputs.get(names.find((name) => name in problems) ?? '')?.focus();
  }

  const form = useForm({
    defaultValues: initial,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => applyRules(value as Values, rules).problems },
    onSubmitInvalid: ({ value }) => focusFirst(applyRules(value as Values, rules).problems),
    async onSubmit({ value }) {
      setFailure(undefined);
      await onSubmit(applyRules(value as Values, rules).clean as Clean<Values, Given>).catch(
        (error: unknown) => {
          setFailure({ error, sent: value });
          if (error instanceof ApiError) focusFirst(error.fields);
        },
      );
    },
  });
  const state = useStore(form.store, (current) => current);
  const refused = failure?.error instanceof ApiError ? failure.error.fields : {};

  function submit(): void {
    if (!form.state.isSubmitting) void form.handleSubmit();
  }

  function moveOnFrom(name: string): void {
    const next = names.slice(names.indexOf(name) + 1).find((other) => inputs.get(other));
    if (next) inputs.get(next)?.focus();
    else submit();
  }

  return {
    values: state.values as Values,
    submit,
    submitting: state.isSubmitting,
    changed: names.some((name) => state.values[name] !== initial[name]),
    error: failure && !names.some((name) => name in refused) ? explain(failure.error) : undefined,
    field: (name) => ({
      value: (state.values as Values)[name],
      onChange: (value) => form.setFieldValue<string>(name, value),
      error:
        state.errorMap.onDynamic?.[name]?.[locale] ??
        (failure?.sent[name] === state.values[name] ? refused[name] : undefined),
      inputRef: (input) => void inputs.set(name, input),
      onNext: () => moveOnFrom(name),
    }),
  };
}
