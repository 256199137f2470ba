import { SECOND } from '@askyonder/core';
import logo from '@askyonder/mobile/src/assets/logo.png?url';
import type { ShownNotification } from '@askyonder/mobile/src/device/types';
import { useEffect } from 'react';
import { useObserved } from '../simulator/observable';
import { banners, dismissBanner, openedLink } from './notificationTray';
import { prompts } from './prompts';
import { SystemDialog } from './SystemDialog';

const BANNER_SECONDS = 6;

function Banner({ id, title, body, link }: ShownNotification) {
  useEffect(() => {
    // Only time on screen counts, so that a banner waits while its reader is in the other tab.
    let secondsSeen = 0;
    const timer = window.setInterval(() => {
      if (!document.hidden && ++secondsSeen >= BANNER_SECONDS) dismissBanner(id);
    }, SECOND);
    return () => window.clearInterval(timer);
  }, [id]);

  function open() {
    dismissBanner(id);
    openedLink.set(link);
  }

  return (
    <div className="banner">
      <button data-testid="notification-banner" onClick={open}>
        <img src={logo} alt="" />
        <strong dir="auto">{title}</strong>
        <span dir="auto">{body}</span>
      </button>
      <button aria-label="Dismiss notification" onClick={() => dismissBanner(id)}>
        ×
      </button>
    </div>
  );
}

/** What the phone itself draws over an app: notifications, permission prompts and sheets. */
export function SystemLayer() {
  const shown = useObserved(banners);
  const [prompt] = useObserved(prompts);
  return (
    <>
      <div className="banners" aria-live="polite">
        {shown.map(banner => (
          <Banner key={banner.id} {...banner} />
        ))}
      </div>
      {prompt && (
        <SystemDialog
          key={prompt.title}
          {...prompt}
          testId="system-prompt"
          onConfirm={() => prompt.answer(true)}
          onCancel={() => prompt.answer(false)}
        >
          {prompt.content}
        </SystemDialog>
      )}
    </>
  );
}
