const MIN_FRAMED_WIDTH_PX = 500;
const ADDRESS_SYNC_INTERVAL_MS = 300;

export function shouldShowPhoneFrame(): boolean {
  return window.top === window && window.innerWidth >= MIN_FRAMED_WIDTH_PX;
}

/** Loads this page again in a phone-sized iframe, so that window sizes and modals are a phone's. */
export function showPhoneFrame(): void {
  const template = document.querySelector<HTMLTemplateElement>('#phone-frame');
  const iframe = template?.content.querySelector('iframe');
  if (!template || !iframe)
    throw new Error('index.html has no #phone-frame template with an iframe');
  iframe.src = window.location.href;
  document.querySelector('#root')?.append(template.content);
  // The router changes the iframe's address without an event; copying it lets a reload stay on the screen.
  setInterval(() => {
    const frameLocation = iframe.contentWindow?.location;
    if (frameLocation?.protocol.startsWith('http') && frameLocation.href !== window.location.href) {
      window.history.replaceState(null, '', frameLocation.href);
    }
  }, ADDRESS_SYNC_INTERVAL_MS);
}
