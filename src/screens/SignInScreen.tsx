import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function SignInScreen(): ReactElement {
  return <PageHeader title="SignIn" />;
}
