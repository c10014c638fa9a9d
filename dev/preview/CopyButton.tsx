import { type ReactElement, useState } from 'react';

export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  }

  return (
    <button className="copy-button" onClick={copyText} onBlur={() => setIsCopied(false)}>
      {text} <small>{isCopied ? 'Copied' : 'Copy'}</small>
    </button>
  );
}
