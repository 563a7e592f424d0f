// The keyboard's own key can submit a form again while its button is busy.
const saving = new WeakSet();

/**
 * A submit handler for a react-hook-form `form`. If `save` rejects, each of the server's field errors goes beside its
 * field, and any other failure becomes `formState.errors.root`.
 */
export const submitting = (form, save) =>
  form.handleSubmit(async (values) => {
    if (saving.has(form.control)) return;
    saving.add(form.control);
    try {
      await save(values);
    } catch (error) {
      const beside = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
      for (const [name, message] of beside.length ? beside : [['root', error.message]])
        form.setError(name, { message });
    } finally {
      saving.delete(form.control);
    }
  });
