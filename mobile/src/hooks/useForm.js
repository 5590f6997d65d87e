import { listProblems } from '@cyclist-safety/shared/schemas/problems';
import { getIn, setIn, useFormik } from 'formik';
import { useState } from 'react';
import { describeError, describeProblem } from '../i18n/describeError.js';

const toErrors = (problems) =>
  problems.reduceRight((errors, each) => setIn(errors, each.path, describeProblem(each)), {});

/**
 * Formik with the zod schema that the server uses. `onSubmit` gets the parsed values. What it throws is
 * shown beside its field if it has one, and as `failure` otherwise; the content stays either way.
 */
export function useForm({ schema, initialValues, onSubmit }) {
  const [failure, setFailure] = useState(null);
  const formik = useFormik({
    initialValues,
    validate(values) {
      const { error } = schema.safeParse(values);
      return error ? toErrors(listProblems(error)) : {};
    },
    async onSubmit(values, { setErrors }) {
      setFailure(null);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const isOfFields =
          error.code === 'invalid_input' && error.details.every(({ path }) => path in values);
        if (isOfFields) setErrors(toErrors(error.details));
        else setFailure(error);
      }
    },
  });

  // Errors wait for the first submit: one that appears on blur moves the button from under the thumb.
  function errorOf(name) {
    const error = formik.submitCount > 0 && getIn(formik.errors, name);
    return typeof error === 'string' ? error : null;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    failure: failure && describeError(failure),
    failureCode: failure?.code,
    errorOf,
    set: (name, value) => formik.setFieldValue(name, value),
    submit: () => formik.isSubmitting || formik.submitForm(),
    /** The props of a `Field`. */
    field: (name) => ({
      value: getIn(formik.values, name),
      error: errorOf(name),
      onChangeText: (text) => formik.setFieldValue(name, text),
    }),
  };
}
