const FORBIDDEN_MODULE_PATTERN = /^(dev|e2e|__tests__)\/|node_modules\/(react-native-web|react-dom)\//;
const TEST_LOGIN_PATTERN = /\b123456\b|555 ?000 ?00 ?0\d/;

export interface BundledModule {
  /** Relative to the project root. */
  path: string;
  source: string;
}

export interface AutolinkedLibrary {
  platforms: Partial<Record<string, object | null>>;
}

/** Returns the paths of development modules, and of the app's own modules that contain a test login. */
export function findDevelopmentModules(modules: BundledModule[]): string[] {
  return modules
    .filter(
      ({ path, source }) =>
        FORBIDDEN_MODULE_PATTERN.test(path) || (!path.startsWith('node_modules/') && TEST_LOGIN_PATTERN.test(source)),
    )
    .map(({ path }) => path);
}

export function findUnlinkedLibraries(
  nativeLibraryNames: string[],
  autolinkedLibraries: Partial<Record<string, AutolinkedLibrary>>,
  platform: string,
): string[] {
  return nativeLibraryNames.filter((name) => !autolinkedLibraries[name]?.platforms[platform]);
}
