import { IconName, useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import {
  formatMethodValue,
  MethodContent,
  MethodKind,
} from '../../domain/method';
import {
  createCallUrl,
  createEmailUrl,
  createMessageUrl,
  createWebsiteUrl,
} from '../../domain/methodLinks';

/** One way of handing a method to another app. */
export interface MethodHandler {
  kind: MethodKind;
  label: string;
  icon: IconName;
  /** Absent for the map, whose URL depends on the platform. */
  createUrl?: (value: string) => string | null;
  missingAppMessage: string;
}

export const MESSAGE_HANDLER: MethodHandler = {
  kind: 'phone',
  label: 'Message',
  icon: 'message-outline',
  createUrl: createMessageUrl,
  missingAppMessage: 'No app on this device can send messages.',
};

export const DEFAULT_HANDLERS: Record<MethodKind, MethodHandler> = {
  phone: {
    kind: 'phone',
    label: 'Call',
    icon: 'phone-outline',
    createUrl: createCallUrl,
    missingAppMessage: 'No app on this device can make calls.',
  },
  email: {
    kind: 'email',
    label: 'E-mail',
    icon: 'email-outline',
    createUrl: createEmailUrl,
    missingAppMessage: 'No app on this device can send e-mail.',
  },
  url: {
    kind: 'url',
    label: 'Open website',
    icon: 'web',
    createUrl: createWebsiteUrl,
    missingAppMessage: 'No app on this device can open websites.',
  },
  address: {
    kind: 'address',
    label: 'Map',
    icon: 'map-marker-outline',
    missingAppMessage: 'No app on this device can show maps.',
  },
};

const INVALID_VALUE_MESSAGE = 'This can’t be opened. Check it under Edit.';

/** Returns a function that opens a method in another app, or says why not and offers to copy it. */
export function useOpenMethod() {
  const { links, clipboard } = useServices().adapters;
  const { showError } = useToast();

  /** Returns the user's message, or null when an app took `value`. */
  async function openValue(handler: MethodHandler, value: string) {
    const url = handler.createUrl?.(value);
    if (url === null) {
      return INVALID_VALUE_MESSAGE;
    }
    const isOpened = await (url ? links.openUrl(url) : links.openMap(value));
    return isOpened ? null : handler.missingAppMessage;
  }

  return async (handler: MethodHandler, method: MethodContent) => {
    const value = formatMethodValue(method);
    const message = await openValue(handler, value).catch(
      () => INVALID_VALUE_MESSAGE,
    );
    if (message !== null) {
      showError(message, {
        label: 'Copy',
        onPress: () => clipboard.copyText(value),
      });
    }
  };
}
