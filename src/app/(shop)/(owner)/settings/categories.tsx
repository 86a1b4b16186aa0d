export { CategoriesScreen as default } from '@/components/settings/categories-screen';
