import resource

from dustline.serving import raise_file_descriptor_limit


def test_soft_file_descriptor_limit_is_raised():
    original_limits = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (256, original_limits[1]))

    raise_file_descriptor_limit()

    soft_limit, _ = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, original_limits)
    assert soft_limit > 256
