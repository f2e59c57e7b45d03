import type { CSSProperties, ReactElement } from 'react';

const maxPhoneWidth = 500;

export function isDesktopWindow(): boolean {
  return window.self === window.top && !window.previewOptions && innerWidth > maxPhoneWidth;
}

/** Shows the preview in an iframe, so that the app measures a phone-sized window. */
export function PhoneFrame(): ReactElement {
  return (
    <main style={pageStyle}>
      <iframe title="Teeward" src={location.href} style={frameStyle} />
    </main>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  background: '#26262b',
};

const frameStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '10px solid #000000',
  borderRadius: 30,
  background: '#000000',
  boxShadow: '0 0 0 1px #45454d, 0 24px 64px #00000080',
};
