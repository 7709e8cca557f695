import type { ReactNode } from 'react';
import { DataSection } from '@/components/data/DataSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { FeedbackSection } from '@/components/settings/FeedbackSection';
import { HistorySection } from '@/components/settings/HistorySection';
import { KeypadSection } from '@/components/settings/KeypadSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { ToolsSection } from '@/components/settings/ToolsSection';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { Screen } from '@/components/ui/Screen';
import { PremiumSection } from '@/components/upgrade/PremiumSection';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen title="Settings">
      <ThemeSection />
      <DisplaySection />
      <DeferredContent>
        <KeypadSection />
        <HistorySection />
        <FeedbackSection />
        <ToolsSection />
        <PremiumSection />
        <DataSection />
        <AboutSection />
      </DeferredContent>
    </Screen>
  );
}
