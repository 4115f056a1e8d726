<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12. Only what is included is copied, so photos, the phone-only store and the
  token stay behind. backup_rules.xml says the same for earlier versions.

  AsyncStorage gives each database a folder. Android copies such a folder, but its lint expects
  none among the databases, and would stop a release build.
-->
<data-extraction-rules xmlns:tools="http://schemas.android.com/tools" tools:ignore="FullBackupContent">
    <cloud-backup>
        <include domain="database" path="async-storage/databases/lissom-records" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/lissom-records" />
    </device-transfer>
</data-extraction-rules>
