/**
 * Everything that touches a device or a vendor. An entry point builds one and passes it to <App>.
 * A method resolves normally when the user cancels, and rejects only on a failure.
 *
 * @typedef {object} Services
 * @property {{ apiUrl: string }} config `apiUrl` has no trailing slash.
 * @property {TokenStore} tokenStore
 * @property {{ hide: () => Promise<void> }} splashScreen
 * @property {AuthBrowser} authBrowser
 * @property {Permissions} permissions
 * @property {MediaPicker} mediaPicker
 * @property {ViewCapture} viewCapture
 * @property {PhotoLibrary} photoLibrary
 * @property {Sharing} sharing
 * @property {{ setText: (text: string) => Promise<void> }} clipboard
 * @property {Passkeys} passkeys
 * @property {import('react').ComponentType<VideoPlayerProps>} VideoPlayer
 * @property {Voice} voice
 * @property {Billing} billing
 * @property {PushService} push
 * @property {import('react').ComponentType<AdSlotProps>} AdSlot
 */

/**
 * @typedef {object} TokenStore
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * @typedef {object} AuthBrowser
 * @property {string} redirectUri Where the consent page must redirect.
 * @property {(url: string) => Promise<string | null>} openAuthSession Resolves to the redirect URL with its query
 *     string, or to null when the user closes the browser.
 */

/**
 * @typedef {'photos' | 'savePhotos' | 'microphone'} PermissionName
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<'granted' | 'denied' | 'undetermined'>} check Never prompts. Android
 *     reports a denial as 'undetermined' here, so only `request` is conclusive.
 * @property {(name: PermissionName) => Promise<'granted' | 'denied'>} request Prompts if the system still allows it.
 * @property {() => Promise<void>} openSettings
 */

/**
 * A file in temporary storage. It is JSON-serializable, but the system may delete the file between launches.
 *
 * @typedef {object} LocalFile
 * @property {'image' | 'video'} kind
 * @property {string} uri A source for <Image> or <VideoPlayer>.
 * @property {string} name
 * @property {string} mimeType As the platform reports it. The server detects the actual type.
 * @property {number | null} sizeBytes
 * @property {number | null} width
 * @property {number | null} height
 * @property {number | null} durationSeconds Null for an image.
 */

/**
 * @typedef {object} MediaPicker
 * @property {(options: { limit: number }) => Promise<LocalFile[]>} pickImages `limit` is at least 1. Empty when
 *     cancelled.
 * @property {() => Promise<LocalFile | null>} pickVideo Converts QuickTime to mp4. Null when cancelled.
 * @property {(file: LocalFile) => Promise<object>} createFormPart The value for `formData.append(field, value)`.
 */

/**
 * @typedef {object} ViewCapture
 * @property {(viewRef: import('react').RefObject) => Promise<LocalFile>} captureImage Renders a mounted View to a PNG.
 *     The View needs `collapsable={false}` and an opaque background.
 */

/**
 * @typedef {object} PhotoLibrary
 * @property {(file: LocalFile) => Promise<void>} saveImage Requires the 'savePhotos' permission.
 */

/**
 * Both methods open the system share sheet.
 *
 * @typedef {object} Sharing
 * @property {(file: LocalFile) => Promise<void>} shareImage
 * @property {(text: string) => Promise<void>} shareText
 */

/**
 * Options and credentials are in WebAuthn's JSON form, with binary fields as base64url. Both ceremonies resolve to null
 * when cancelled, and reject with the code 'passkey_exists_on_device', 'passkey_missing_on_device' or 'passkey_failed'.
 *
 * @typedef {object} Passkeys
 * @property {() => boolean} isSupported
 * @property {(options: PublicKeyCredentialCreationOptionsJSON) => Promise<object | null>} create
 * @property {(options: PublicKeyCredentialRequestOptionsJSON) => Promise<object | null>} get
 */

/**
 * The player shows the platform's controls and starts on mount, so a list mounts it only after a tap on the poster.
 *
 * @typedef {object} VideoPlayerProps
 * @property {string} uri An absolute URL, or the `uri` of a LocalFile.
 * @property {string} [posterUri]
 * @property {boolean} [isPaused]
 * @property {string} [accessibilityLabel]
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style] Must give the player a size.
 * @property {() => void} [onEnd]
 * @property {() => void} [onError]
 */

/**
 * @typedef {object} Voice
 * @property {() => RTCPeerConnection} createPeerConnection Has no ICE servers, because the relay is directly reachable.
 * @property {() => Promise<MediaStream>} getMicrophoneStream Requires the 'microphone' permission.
 * @property {(stream: MediaStream) => void} releaseMicrophoneStream Call it after the connection has closed.
 * @property {(stream: MediaStream) => () => void} playRemoteStream Returns a function to call when the connection closes.
 * @property {(notification: { title: string, body: string }) => Promise<void>} startAudioSession Keeps audio and timers
 *     running in the background, and turns the speaker on. Call it in the foreground after the microphone prompt, once
 *     per room and not per reconnection. Android shows `notification` until the session stops.
 * @property {() => Promise<void>} stopAudioSession Does nothing when no session is active.
 * @property {(isOn: boolean) => void} setSpeakerOn On is the loudspeaker or a connected headset; off is the earpiece.
 */

/**
 * @typedef {'pro_month' | 'pro_year' | 'boost_24h'} Product
 *
 * @typedef {object} Plan
 * @property {Product} product
 * @property {string} displayPrice Localized by the store.
 * @property {number} price In major units of the store's currency.
 * @property {string} currencyCode ISO 4217.
 *
 * @typedef {object} StorePurchase
 * @property {Product} product
 * @property {string} receipt Opaque. Only the server's verification of it grants anything.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} listPlans Empty when purchases are unavailable.
 * @property {(product: Product) => Promise<StorePurchase | null>} purchase Null when cancelled.
 * @property {() => Promise<StorePurchase[]>} restore
 */

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {string} url The `offangle://` link that the notification opens.
 * @property {boolean} isOpened True when the user tapped the notification; false when it arrived in the foreground.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Resolves to the device token, or to null when push is unavailable.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage Returns the unsubscribe function.
 */

/**
 * An AdSlot labels its content as an ad.
 *
 * @typedef {object} AdSlotProps
 * @property {'feed' | 'store' | 'stats'} placement
 * @property {() => void} onOpenPro Opens the Pro purchase screen.
 */

export {};
