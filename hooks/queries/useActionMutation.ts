import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '@/stores/toastStore';

/** A mutation for an action without a form. A failure shows a toast whose Retry repeats it. */
export function useActionMutation<Data, Variables>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onError'> & {
    onRollback?: (variables: Variables) => void;
  },
): UseMutationResult<Data, Error, Variables> {
  const mutation: UseMutationResult<Data, Error, Variables> = useMutation({
    ...options,
    onError: (error, variables) => {
      options.onRollback?.(variables);
      showErrorToast(error, () => mutation.mutate(variables));
    },
  });
  return mutation;
}
