// TODO: build the content.
export function SubscriptionSection(): null {
  return null;
}
