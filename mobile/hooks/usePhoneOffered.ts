import { useQuery } from '@tanstack/react-query';
import { fetchSignInOptions } from '@/services/auth.service';

/** E-mail always works, so the form shows at once and gains the phone choice if the server can text. */
export const usePhoneOffered = (): boolean =>
  useQuery({ queryKey: ['fixed', 'sign-in-options'], queryFn: fetchSignInOptions }).data?.phone ?? false;
