/**
 * Submits Galene's join form with the camera and microphone on, once the page has accepted the URL's token. It clicks
 * once, so hanging up does not rejoin. On a page without these elements it does nothing. iOS needs the final `true`.
 */
export const JOIN_SCRIPT = `
(() => {
  const observer = new MutationObserver(joinWhenReady);

  function joinWhenReady() {
    const isTokenAccepted =
      document.querySelector('#login-container:not(.invisible)') && document.querySelector('#userform.invisible');
    const mediaOption = document.querySelector('#presentboth');
    const connectButton = document.querySelector('#connectbutton');
    if (isTokenAccepted && mediaOption && connectButton) {
      observer.disconnect();
      mediaOption.checked = true;
      connectButton.click();
    }
  }

  observer.observe(document, { attributeFilter: ['class'], childList: true, subtree: true });
  joinWhenReady();
})();
true;
`;
