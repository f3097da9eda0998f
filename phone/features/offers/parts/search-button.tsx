import type { LoanRequest } from '@app/core/offers/matching.ts';
import type { ReactNode } from 'react';
import { Button, ErrorBanner, Stack, type ButtonProps } from '../../../ui/index.ts';
import { useSearchMutation } from '../queries.ts';

interface SearchButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  request: LoanRequest;
  onSearched?: () => void;
}

/** Asks for offers in one tap. */
export function SearchButton({
  request,
  onSearched,
  ...buttonProps
}: SearchButtonProps): ReactNode {
  const search = useSearchMutation();
  const body = { amount: request.amount, tenureMonths: request.tenureMonths };
  return (
    <Stack gap="sm">
      <ErrorBanner error={search.error} />
      <Button
        {...buttonProps}
        requiresNetwork
        isBusy={search.isPending}
        onPress={() => search.mutate({ body }, { onSuccess: onSearched })}
      />
    </Stack>
  );
}
