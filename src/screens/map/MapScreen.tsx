import { useRef } from 'react';
import { View } from 'react-native';

import type { MapCanvasHandle } from '@/components/map/MapCanvas';
import { usePanels } from '@/hooks/useStores';
import { themedStyles } from '@/hooks/useTheme';

import { BottomBar } from './bars/BottomBar';
import { TopBar } from './bars/TopBar';
import { FireMap } from './canvas/FireMap';
import { FireList } from './list/FireList';
import { CardMakerContext, useCardMaker } from './share/useCardMaker';
import { PanelHost } from './sheets/PanelHost';
import { useMapLayout } from './useMapLayout';
import { ViewAnswerProvider } from './ViewAnswer';

export function MapScreen() {
  const styles = useStyles();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const listed = usePanels((panels) => panels.listed);
  const { measure, room, bars, listInsets } = useMapLayout();
  const { makeCard, posing, card } = useCardMaker(canvasRef);

  return (
    <View style={styles.screen} onLayout={measure.screen}>
      <ViewAnswerProvider>
        {card}
        <FireMap ref={canvasRef} impersonal={posing} />
        {listed && <FireList insets={listInsets} />}
        <TopBar frame={bars} onLayout={measure.topBar} />
        <BottomBar frame={bars} onLayout={measure.bottomBar} />
        <CardMakerContext value={makeCard}>
          <PanelHost {...room} onHeight={measure.sheet} />
        </CardMakerContext>
      </ViewAnswerProvider>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.land },
}));
