/** Binds any control to a form field. `children` receives `{ value, onChange, error }`. */
export function FormField({ form, name, children }) {
  return (
    <form.Field name={name}>
      {(field) =>
        children({
          value: field.state.value,
          onChange: field.handleChange,
          error: field.state.meta.errors[0],
        })
      }
    </form.Field>
  );
}
