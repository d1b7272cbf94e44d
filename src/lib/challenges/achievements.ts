import type { Feats } from './feats';

interface Achievement {
  title: string;
  goal: string;
  feat: keyof Feats;
  target: number;
}

export interface AchievementStanding extends Achievement {
  /** At most the target. */
  progress: number;
  earned: boolean;
}

const ACHIEVEMENTS: readonly Achievement[] = [
  { title: 'Off the Sprue', goal: 'Build a model', feat: 'modelsBuilt', target: 1 },
  { title: 'Assembly Line', goal: 'Build 250 models', feat: 'modelsBuilt', target: 250 },
  { title: 'First Colours', goal: 'Finish a model', feat: 'modelsFinished', target: 1 },
  { title: 'Table Ready', goal: 'Finish 25 models', feat: 'modelsFinished', target: 25 },
  { title: 'Centurion', goal: 'Finish 100 models', feat: 'modelsFinished', target: 100 },
  { title: 'Warhost', goal: 'Finish 500 models', feat: 'modelsFinished', target: 500 },
  { title: 'A Thousand Strong', goal: 'Finish 1,000 models', feat: 'modelsFinished', target: 1000 },
  { title: 'All Present', goal: 'Complete 10 units', feat: 'unitsCompleted', target: 10 },
  { title: 'Grand Review', goal: 'Complete 100 units', feat: 'unitsCompleted', target: 100 },
  { title: 'Batch Painter', goal: 'Finish 20 models in one day', feat: 'bestDay', target: 20 },
  { title: 'War Council', goal: 'Finish 10 characters or heroes', feat: 'leadersFinished', target: 10 },
  {
    title: 'Big Game',
    goal: 'Finish 5 monsters, vehicles or war machines',
    feat: 'giantsFinished',
    target: 5,
  },
  { title: 'Labour of Love', goal: 'Complete a unit of effort 5', feat: 'masterworks', target: 1 },
  { title: 'Many Banners', goal: 'Finish a model in 5 factions', feat: 'factionsPainted', target: 5 },
  { title: 'Two Worlds', goal: 'Finish a model in both games', feat: 'systemsPainted', target: 2 },
  { title: 'Bits Surgeon', goal: 'Own 5 kitbashed units', feat: 'kitbashed', target: 5 },
  { title: 'Opposites Attract', goal: 'Own 5 magnetized units', feat: 'magnetized', target: 5 },
  { title: 'On the Clock', goal: 'Log a painting session', feat: 'sessions', target: 1 },
  { title: 'Steady Hand', goal: 'Paint for 10 hours', feat: 'hours', target: 10 },
  { title: 'Worn Bristles', goal: 'Paint for 100 hours', feat: 'hours', target: 100 },
  { title: 'Old Master', goal: 'Paint for 1,000 hours', feat: 'hours', target: 1000 },
  { title: 'Wet Palette', goal: 'Paint 7 days in a row', feat: 'streak', target: 7 },
  { title: 'Unbroken', goal: 'Paint 30 days in a row', feat: 'streak', target: 30 },
  { title: 'Field Medic', goal: 'Fix 10 repairs', feat: 'repairsFixed', target: 10 },
  { title: 'Full Rack', goal: 'Own 30 paints', feat: 'paintsOwned', target: 30 },
  { title: 'Oath Kept', goal: 'Win a challenge', feat: 'challengesWon', target: 1 },
  { title: 'Seasoned', goal: 'Win 4 challenges', feat: 'challengesWon', target: 4 },
];

export function achievementStandings(feats: Feats): AchievementStanding[] {
  return ACHIEVEMENTS.map((achievement) => {
    const progress = Math.min(feats[achievement.feat], achievement.target);
    return { ...achievement, progress, earned: progress === achievement.target };
  });
}
