/** One violated rule. The app translates `code` as `validation.<code>` and interpolates `params`. */
export interface ValidationIssue {
  path: (string | number)[];
  code: string;
  params?: Record<string, string | number>;
}

interface RefinementContext {
  addIssue(issue: {
    code: 'custom';
    path: ValidationIssue['path'];
    message: string;
    params: ValidationIssue['params'];
  }): void;
}

/** Adapts a domain validator to the callback of zod's `superRefine`. */
export function createRefinement<Value>(validate: (value: Value) => ValidationIssue[]) {
  return (value: Value, context: RefinementContext): void => {
    for (const {path, code, params} of validate(value)) {
      context.addIssue({code: 'custom', path, message: code, params});
    }
  };
}

export function validateRequiredText(field: string, text: string, maxLength: number): ValidationIssue[] {
  const {length} = text.trim();
  if (length === 0) return [{path: [field], code: 'required'}];
  if (length > maxLength) return [{path: [field], code: 'too_long', params: {max: maxLength}}];
  return [];
}
