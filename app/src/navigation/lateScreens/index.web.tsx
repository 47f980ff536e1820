import {createElement, type ComponentType} from 'react';
import {sheetModule} from '@/components/kit/overlays/lateSheet/module';
import {ErrorState, LoadingState, Page} from '@/components/kit';
import {LateModule, useLateModule} from '@/lib/lateModules';

const entrance = new LateModule(() => import('./entrance'));
// The others come with it, so that every screen opens offline once the tabs show.
const rest = new LateModule(async () => {
  const [screens] = await Promise.all([
    import('./rest'),
    entrance.load(),
    sheetModule.load(),
  ]);
  return screens;
});

/** By then a slow line has brought the first screen's data and fonts. */
const PAUSE_MS = 1500;
setTimeout(rest.load, PAUSE_MS);

function late<Module, Props extends object>(
  source: LateModule<Module>,
  pick: (module: Module) => ComponentType<Props>,
): ComponentType<Props> {
  return function LateScreen(props) {
    const {module, failed} = useLateModule(source);
    if (module) return createElement(pick(module), props);
    return (
      <Page title="">
        {/* A browser does not try a failed module again, and a new release may have replaced it. */}
        {failed ? (
          <ErrorState onRetry={() => window.location.reload()} />
        ) : (
          <LoadingState />
        )}
      </Page>
    );
  };
}

export const AccountScreen = late(entrance, screens => screens.AccountScreen);
export const LinkScreen = late(entrance, screens => screens.LinkScreen);
export const NewPasswordScreen = late(
  entrance,
  screens => screens.NewPasswordScreen,
);
export const WelcomeScreen = late(entrance, screens => screens.WelcomeScreen);
export const BookingScreen = late(rest, screens => screens.BookingScreen);
export const ShareLinkScreen = late(rest, screens => screens.ShareLinkScreen);
export const SignedIn = late(rest, screens => screens.SignedIn);
