import { z } from 'zod';
import { deviceSourceField } from './records';

/** The sources that link through the server. */
export const providerSourceField = deviceSourceField.exclude(['health_store']);
export type ProviderSource = z.infer<typeof providerSourceField>;
export const PROVIDER_SOURCES = providerSourceField.options;

/** The reply of `GET /devices`: the services that this program has set up. */
export const deviceProvidersSchema = z.object({
  providers: z.array(providerSourceField),
  /** They are the demo's stand-ins. */
  simulated: z.boolean(),
});
export type DeviceProviders = z.infer<typeof deviceProvidersSchema>;

/** The reply of `POST /devices/{source}/link`. The health store has no page to open. */
export const linkReplySchema = z.object({ authorizeUrl: z.string().nullable() });
export type LinkReply = z.infer<typeof linkReplySchema>;

/** Where the provider's consent page leads back to: the phone app, or the web app. */
export const linkQuerySchema = z.object({ returnTo: z.enum(['app', 'web']).default('app') });
export type LinkQuery = z.infer<typeof linkQuerySchema>;

/** The provider's answer, as the browser that gave consent hands it to the app beside it. */
export const linkTicketSchema = z.object({ ticket: z.string().max(4000) });

export interface Consent extends z.infer<typeof linkTicketSchema> {
  source: ProviderSource;
}

export const consentPath = ({ source, ticket }: Consent): string => `link/${source}/${ticket}`;

/** The consent in an address that ends with a `consentPath`, or null. */
export function readConsent(url: string): Consent | null {
  const [, name, ticket] = url.match(/\blink\/(\w+)\/([\w.-]+)$/) ?? [];
  const { data: source } = providerSourceField.safeParse(name);
  return source && ticket ? { source, ticket } : null;
}
