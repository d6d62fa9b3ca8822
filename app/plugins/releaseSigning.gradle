// Gradle reads the upload key from the environment on each build, so no generated file holds it.
def signingVariableNames = [
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
]
def missingVariableNames = signingVariableNames.findAll { !System.getenv(it) }

if (missingVariableNames.isEmpty()) {
    def uploadKey = android.signingConfigs.create('release')
    uploadKey.storeFile = file(System.getenv('ANDROID_KEYSTORE_PATH'))
    uploadKey.storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
    uploadKey.keyAlias = System.getenv('ANDROID_KEY_ALIAS')
    uploadKey.keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
    android.buildTypes.getByName('release').signingConfig = uploadKey
} else {
    // A debug build needs no key. A release stops here, before anything is compiled.
    gradle.taskGraph.whenReady { taskGraph ->
        if ([':app:packageRelease', ':app:packageReleaseBundle'].any { taskGraph.hasTask(it) }) {
            throw new GradleException("A release build needs ${missingVariableNames.join(', ')}.")
        }
    }
}
