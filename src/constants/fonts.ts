import interBold from '@assets/fonts/Inter-Bold.ttf';
import interMedium from '@assets/fonts/Inter-Medium.ttf';
import interRegular from '@assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@assets/fonts/Inter-SemiBold.ttf';

export const FONT_FILES = {
  'Inter-Regular': interRegular,
  'Inter-Medium': interMedium,
  'Inter-SemiBold': interSemiBold,
  'Inter-Bold': interBold,
};
