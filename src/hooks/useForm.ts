import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';

import { getErrorMessage, getFieldErrors } from '../api/errorMessages';

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Its messages are shown as they are. List the fields in screen order: the first invalid one scrolls into view. */
  schema: ZodType<Output>;
  /** Receives the schema's output. A rejection becomes field errors, or else `submitError`. */
  onSubmit(output: Output): Promise<unknown> | void;
}

type TextFieldName<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values];

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values, unknown>>;

/** Formik with a zod schema. Errors show from the first submit on, and then update with each change. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>) {
  const [submitError, setSubmitError] = useState<string>();
  const [scrollRequest, setScrollRequest] = useState({ fieldPath: '', id: 0 });
  const isSubmittingRef = useRef(false);

  const requestScroll = (fieldPath: string) => setScrollRequest(({ id }) => ({ fieldPath, id: id + 1 }));

  function findIssues(values: Values) {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return issues.map(({ path, message }) => ({ fieldPath: path.join('.'), message }));
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) =>
      findIssues(values).reduceRight<FormikErrors<Values>>(
        (errors, { fieldPath, message }) => setIn(errors, fieldPath, message),
        {},
      ),
    async onSubmit(values, { setFieldError }) {
      // Android reports only a change of the keyboard's visibility, so the next screen would not make room for it.
      Keyboard.dismiss();
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const fieldErrors = Object.entries(getFieldErrors(error)).filter(([path]) => getIn(values, path) !== undefined);
        fieldErrors.forEach(([fieldPath, message]) => setFieldError(fieldPath, message));
        if (fieldErrors[0]) {
          requestScroll(fieldErrors[0][0]);
        } else {
          setSubmitError(getErrorMessage(error));
        }
      }
    },
  });

  async function submit() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(undefined);
    const [firstIssue] = findIssues(formik.values);
    await formik.submitForm();
    isSubmittingRef.current = false;
    if (firstIssue) {
      requestScroll(firstIssue.fieldPath);
    }
  }

  /** The `error` and `scrollRequestId` props of a `Field`, for any path, such as "ranges.0.end". */
  function getFieldState(fieldPath: string) {
    const error: unknown = formik.submitCount > 0 ? getIn(formik.errors, fieldPath) : undefined;
    return {
      error: typeof error === 'string' ? error : undefined,
      scrollRequestId: scrollRequest.fieldPath === fieldPath ? scrollRequest.id : 0,
    };
  }

  function setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
    formik.setFieldValue(name, value, formik.submitCount > 0);
  }

  function bindValue<Name extends keyof Values & string>(name: Name) {
    return {
      ...getFieldState(name),
      value: formik.values[name],
      onChange: (value: Values[Name]) => setValue(name, value),
    };
  }

  function bindText(name: TextFieldName<Values> & string) {
    const { onChange, value, ...fieldState } = bindValue(name);
    return { ...fieldState, value: value as string, onChangeText: onChange as (text: string) => void };
  }

  return { ...formik, submit, submitError, setValue, getFieldState, bindText, bindValue };
}
