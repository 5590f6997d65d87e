import { useState } from 'react';
import { ContactStep } from './Onboarding/ContactStep.js';
import { NameStep } from './Onboarding/NameStep.js';
import { RegionStep } from './Onboarding/RegionStep.js';

const STEPS = [NameStep, RegionStep, ContactStep];

export function OnboardingScreen() {
  const [index, setIndex] = useState(0);
  const Step = STEPS[index];
  return (
    <Step
      position={{
        step: index + 1,
        total: STEPS.length,
        onBack: index > 0 ? () => setIndex(index - 1) : null,
      }}
      onDone={() => setIndex(index + 1)}
    />
  );
}
