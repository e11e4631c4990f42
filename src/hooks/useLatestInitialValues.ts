import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent } from 'react';

import type { Form } from './useForm';

/** Replaces the cached values that `form` opened with by the server's, unless the user has begun to edit. */
export function useLatestInitialValues<Values extends FormikValues>(form: Form<Values>, memoizedValues: Values): void {
  const resetUneditedForm = useEffectEvent((values: Values) => {
    if (!form.dirty && values !== form.initialValues) {
      form.resetForm({ values });
    }
  });

  useEffect(() => resetUneditedForm(memoizedValues), [memoizedValues]);
}
