/** Loads the page again in a phone-sized iframe, so that `Dimensions` reports a phone's window. */
export function PhoneFrame() {
  return (
    <main className="desktop">
      <div className="phone">
        <div className="status-bar">09:41</div>
        <iframe title="Kıvam" src={window.location.href} allow="camera *; microphone *" />
        <div className="home-indicator" />
      </div>
    </main>
  );
}
